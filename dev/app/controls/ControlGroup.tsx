import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Chip } from '@ui/shared/components/Chip';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { Row } from '@ui/shared/components/Stack';
import { useState, type ReactNode } from 'react';

interface ActionGroupProps {
  title: string;
  note?: string;
  /** Indexed by label. */
  actions: Record<string, () => unknown>;
}

/** A card of buttons that shows the last failure. */
export function ActionGroup({ title, note, actions }: ActionGroupProps): ReactNode {
  const [failure, setFailure] = useState<string>();

  async function runAction(action: () => unknown): Promise<void> {
    try {
      await action();
      setFailure(undefined);
    } catch (error) {
      setFailure(String(error));
    }
  }

  return (
    <Card>
      <SectionHeading title={title} note={note} />
      <Row wraps>
        {Object.entries(actions).map(([label, action]) => (
          <Chip key={label} label={label} onPress={() => runAction(action)} />
        ))}
      </Row>
      {failure !== undefined && (
        <AppText variant="caption" color="danger">
          {failure}
        </AppText>
      )}
    </Card>
  );
}

interface OptionGroupProps<Option> {
  title: string;
  options: readonly Option[];
  initialOption: Option;
  onChange: (option: Option) => void;
}

/** A card that selects how a stand-in behaves. */
export function OptionGroup<Option extends string>({
  title,
  options,
  initialOption,
  onChange,
}: OptionGroupProps<Option>): ReactNode {
  const [selectedOption, setSelectedOption] = useState(initialOption);

  function selectOption(option: Option): void {
    setSelectedOption(option);
    onChange(option);
  }

  return (
    <Card>
      <SectionHeading title={title} />
      <Row wraps>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === selectedOption}
            onPress={() => selectOption(option)}
          />
        ))}
      </Row>
    </Card>
  );
}
