import { useState } from 'react';
import type { Fax, Mark } from '../../api';
import { showErrorToast } from '../../components/toast/toastQueue';
import { getPageRotation } from '../../components/useFaxImage';
import type { Box } from './geometry';
import { findLimitMessage } from './marks';
import type { SignedPages } from './useSignedPages';

const NO_MARKS: Mark[] = [];

export interface PageMarks {
  marks: Mark[];
  degrees: number;
  /** The page is among those that go back. Marking a page includes it. */
  isIncluded: boolean;
  selectedIndex: number | undefined;
  selectedMark: Mark | undefined;
  selectMark(index: number | undefined): void;
  /** Replaces the mark at `index` or, without one, adds a mark. Either way it is then selected. */
  putMark(mark: Mark, index?: number): void;
  changeBox(index: number, box: Box): void;
  deleteMark(index: number): void;
}

/** The marks of one page, and which of them is selected. */
export function usePageMarks(
  fax: Fax,
  pageNumber: number,
  { pages, changePages }: SignedPages,
): PageMarks {
  const [selectedIndex, selectMark] = useState<number>();
  const page = pages.find(candidate => candidate.pageNumber === pageNumber);
  const marks = page?.marks.length ? page.marks : NO_MARKS;
  const degrees = page?.rotation ?? getPageRotation(fax, pageNumber);

  function saveMarks(nextMarks: Mark[], nextSelectedIndex: number | undefined): void {
    const nextPages = [
      ...pages.filter(other => other.pageNumber < pageNumber),
      { pageNumber, rotation: degrees, marks: nextMarks },
      ...pages.filter(other => other.pageNumber > pageNumber),
    ];
    const limitMessage = findLimitMessage(nextPages);
    if (limitMessage) {
      showErrorToast(limitMessage);
      return;
    }
    changePages(nextPages, pageNumber);
    selectMark(nextSelectedIndex);
  }

  function putMark(mark: Mark, index = marks.length): void {
    saveMarks([...marks.slice(0, index), mark, ...marks.slice(index + 1)], index);
  }

  return {
    marks,
    degrees,
    isIncluded: page !== undefined,
    selectedIndex,
    selectedMark: selectedIndex === undefined ? undefined : marks[selectedIndex],
    selectMark,
    putMark,
    changeBox(index, { x, y, width, height }) {
      const mark = marks[index];
      if (mark) {
        putMark({ ...mark, x, y, width, height }, index);
      }
    },
    deleteMark: index =>
      saveMarks(
        marks.filter((_, otherIndex) => otherIndex !== index),
        undefined,
      ),
  };
}
