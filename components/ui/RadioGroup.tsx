import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface RadioGroupProps<Value> {
  options: { value: Value; title: string; description?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function RadioGroup<Value>({ options, selectedValue, onSelect }: RadioGroupProps<Value>) {
  return (
    <Card role="radiogroup">
      {options.map(({ value, title, description }) => (
        <ListRow
          key={String(value)}
          role="radio"
          title={title}
          description={description}
          isChecked={value === selectedValue}
          onPress={() => onSelect(value)}
          leading={
            value === selectedValue ? (
              <Icon name="radio-button-checked" color="primary" />
            ) : (
              <Icon name="radio-button-unchecked" color="textMuted" />
            )
          }
        />
      ))}
    </Card>
  );
}
