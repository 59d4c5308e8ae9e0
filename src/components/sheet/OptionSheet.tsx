import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckCircle } from '../CheckCircle';
import { GroupRow, type GroupRowProps } from '../GroupRow';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export type Option<Value> = Pick<
  GroupRowProps,
  'label' | 'caption' | 'icon' | 'isDestructive' | 'isDisabled'
> & { value: Value };

export type OptionRequest<Value> = {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  /** When given, the options are radio buttons. Otherwise they are actions. */
  selectedValue?: Value;
};

type OptionSheetProps<Value> = OptionRequest<Value> & {
  isOpen: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export function OptionSheet<Value>({
  message,
  options,
  selectedValue,
  onSelect,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const isChoice = selectedValue !== undefined;
  return (
    <Sheet {...sheet}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <View
        role={isChoice ? 'radiogroup' : undefined}
        aria-label={isChoice ? sheet.title : undefined}
      >
        {options.map(({ value, ...row }, index) => (
          <GroupRow
            key={index}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? value === selectedValue : undefined}
            trailing={isChoice && <CheckCircle isChecked={value === selectedValue} />}
            hasChevron={false}
            onPress={() => onSelect(value)}
            {...row}
          />
        ))}
      </View>
    </Sheet>
  );
}
