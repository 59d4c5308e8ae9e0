import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Fax, SourcePage } from '../../api';
import { FaxThumbnail } from '../../components/FaxThumbnail';
import { MarkInk } from './MarkInk';
import { useMeasuredPage } from './useMeasuredPage';

interface SignedThumbnailProps {
  fax: Fax;
  page: SourcePage;
  width: number;
}

function MarksOverlay({ fax, page }: Omit<SignedThumbnailProps, 'width'>): ReactElement | null {
  const pageSize = useMeasuredPage(fax, page.pageNumber, page.rotation).page?.size;
  if (!pageSize) {
    return null;
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${pageSize.width} ${pageSize.height}`}>
        {page.marks.map((mark, index) => (
          <MarkInk key={index} mark={mark} pageSize={pageSize} />
        ))}
      </Svg>
    </View>
  );
}

/** A page as it will be sent: in the draft's rotation, with its marks. */
export function SignedThumbnail({ fax, page, width }: SignedThumbnailProps): ReactElement {
  const { pageNumber, rotation, marks } = page;
  const pageRotations = [{ pageNumber, degrees: rotation }];
  return (
    <View>
      <FaxThumbnail fax={{ ...fax, pageRotations }} pageNumber={pageNumber} width={width} />
      {marks.length > 0 && <MarksOverlay fax={fax} page={page} />}
    </View>
  );
}
