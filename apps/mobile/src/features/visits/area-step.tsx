import type { Region } from '@city-gas/rules/regions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { RadioGroup } from '../../ui/radio-group';
import { Screen } from '../../ui/screen';
import { useRegionChoices } from '../centres/use-region-choices';

interface AreaStepProps {
  value: Region | null;
  onChange: (region: Region) => void;
  onNext: () => void;
  onBack?: () => void;
  children?: ReactNode;
}

export function AreaStep({ value, onChange, onNext, onBack, children }: AreaStepProps) {
  const { t } = useTranslation('visits');
  const choices = useRegionChoices();
  const footer = (
    <Button label={t(value ? 'next' : 'area.choose')} isDisabled={!value} onPress={onNext} />
  );
  return (
    <Screen title={t('area.question')} onBack={onBack} footer={footer}>
      <RadioGroup
        label={t('area.question')}
        choices={choices}
        columnCount={2}
        value={value}
        onChange={onChange}
      />
      {children}
    </Screen>
  );
}
