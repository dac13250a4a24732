import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../ui/components/caption';
import { Panel } from '../../ui/components/panel';
import { RowOptions } from './row-options';
import { useSameToyQuestion } from './use-same-toy-question';

export function SameToyPrompt({
  onSelect,
}: {
  onSelect(index: number): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const question = useSameToyQuestion();
  if (!question) return null;
  return (
    <Panel title={t('record.sameToyTitle')}>
      <Caption>{t('record.sameToyQuestion', question.counts)}</Caption>
      <RowOptions rows={question.unnamedRows} onSelect={onSelect} />
    </Panel>
  );
}
