import type { ReactElement } from 'react';
import { splitTemplate } from '../utils/templates';
import { Text } from './Text';

/** Shows a template with its known placeholders highlighted. */
export function TemplateText({ template }: { template: string }): ReactElement {
  return (
    <Text variant="secondary">
      {splitTemplate(template).map(({ text, placeholder }, index) => (
        <Text key={index} variant="secondary" color={placeholder && 'accent'}>
          {text}
        </Text>
      ))}
    </Text>
  );
}
