import { screen } from '@testing-library/react-native';
import { renderThemed } from '../../../dev/testing/renderThemed';
import { ModalsHiddenContext } from './ModalWindow';
import { Sheet } from './Sheet';

const listTitles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);

function Siblings({ isQuestionOpen }) {
  return (
    <>
      <Sheet isOpen={isQuestionOpen} title="Question" />
      <Sheet isOpen title="Note" />
    </>
  );
}

test('a sheet that opens beside another replaces it until it closes', () => {
  renderThemed(<Siblings isQuestionOpen={false} />);

  screen.rerender(<Siblings isQuestionOpen />);
  expect(listTitles()).toEqual(['Question']);

  screen.rerender(<Siblings isQuestionOpen={false} />);
  expect(listTitles()).toEqual(['Note']);
});

test('a sheet inside another is shown above it', () => {
  renderThemed(
    <Sheet isOpen title="Number">
      <Sheet isOpen title="Country" />
    </Sheet>,
  );

  expect(listTitles()).toEqual(['Number', 'Country']);
});

test('a hidden context renders no sheet', () => {
  renderThemed(
    <ModalsHiddenContext value>
      <Sheet isOpen title="Note" />
    </ModalsHiddenContext>,
  );

  expect(listTitles()).toEqual([]);
});
