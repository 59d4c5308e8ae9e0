import { fireEvent, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { renderThemed } from '../../../dev/testing/renderThemed';
import { MarkView } from './MarkView';

test.each([
  ['moveRight', { x: expect.closeTo(0.51, 6), y: 0.5 }],
  ['moveUp', { x: 0.5, y: expect.closeTo(0.49, 6) }],
  ['enlarge', { width: expect.closeTo(0.115, 6) }],
])('the accessibility action %s changes the box', (actionName, expected) => {
  const onBoxChange = jest.fn();
  renderThemed(
    <MarkView
      mark={{ kind: 'tick', x: 0.5, y: 0.5, width: 0.1, height: 0.1 }}
      index={0}
      isSelected={false}
      pageSize={{ width: 1728, height: 2200 }}
      pageFrame={makeMutable({ x: 0, y: 0, width: 358, height: 456 })}
      draggedBox={makeMutable(undefined)}
      onSelect={jest.fn()}
      onBoxChange={onBoxChange}
    />,
  );

  fireEvent(screen.getByRole('button', { name: /^Tick/ }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onBoxChange).toHaveBeenCalledWith(0, expect.objectContaining(expected));
});
