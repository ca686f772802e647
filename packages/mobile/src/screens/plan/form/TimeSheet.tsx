import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SegmentedControl, Sheet } from '../../../components';
import { HOUR_MS } from '../../../helpers/time';
import type { JourneyTime } from '../../../services/journeys';
import { useCurrentMinute } from '../useCurrentMinute';
import { DateTimeCard } from './DateTimeCard';

const TIME_KINDS = ['now', 'depart', 'arrive'] as const;

interface TimeSheetProps {
  isOpen: boolean;
  time: JourneyTime;
  onSubmit: (time: JourneyTime) => void;
  onClose: () => void;
}

export function TimeSheet(props: TimeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={props.isOpen}
      title={t('plan.time.title')}
      onClose={props.onClose}
    >
      <TimeForm {...props} />
    </Sheet>
  );
}

function TimeForm({ time, onSubmit, onClose }: TimeSheetProps) {
  const { t } = useTranslation();
  const nowMs = useCurrentMinute();
  const [kind, setKind] = useState(time.kind);
  const [chosenMs, setChosenMs] = useState(
    time.kind === 'now' ? null : time.epochMs
  );
  const defaultMs = kind === 'arrive' ? nowMs + HOUR_MS : nowMs;
  const epochMs = kind === 'now' ? nowMs : (chosenMs ?? defaultMs);

  function chooseTime(newEpochMs: number) {
    setChosenMs(newEpochMs);
    if (kind === 'now') setKind('depart');
  }

  function submitTime() {
    onSubmit(kind === 'now' ? { kind } : { kind, epochMs });
    onClose();
  }

  return (
    <>
      <SegmentedControl
        role="radio"
        options={TIME_KINDS.map(value => ({
          value,
          label: t(`plan.time.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <DateTimeCard epochMs={epochMs} nowMs={nowMs} onChange={chooseTime} />
      <Button label={t('common.done')} onPress={submitTime} />
    </>
  );
}
