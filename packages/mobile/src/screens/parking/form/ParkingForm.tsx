import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OfflineBanner,
  QueryFallback,
  Section,
  Skeleton,
  SkeletonGroup,
  type TabScreen,
} from '../../../components';
import { PaymentSheet } from '../../../components/payment/PaymentSheet';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { radius } from '../../../theme';
import { PlateAndZone } from '../PlateAndZone';
import { SessionNotices } from '../SessionNotices';
import { useEndTime } from '../useEndTime';
import { DurationField } from './DurationField';
import { FormAction } from './FormAction';
import { useParkingForm } from './useParkingForm';
import { VehicleField } from './VehicleField';
import { ZoneField } from './ZoneField';

interface ParkingFormProps {
  /** TabScreen or StackScreen. */
  Layout: typeof TabScreen;
  title: string;
  headerAction?: ReactNode;
}

function FormSkeleton() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const sections = [
    { name: 'vehicle', height: 60 },
    { name: 'zone', height: isNarrow ? 70 : 170 },
    { name: 'duration', height: 134 },
  ] as const;

  return (
    <SkeletonGroup>
      {sections.map(({ name, height }) => (
        <Section key={name} title={t(`parking.${name}.title`)}>
          <Skeleton height={height} borderRadius={radius.card} />
        </Section>
      ))}
    </SkeletonGroup>
  );
}

export function ParkingForm({ Layout, ...headerProps }: ParkingFormProps) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const form = useParkingForm();
  const { vehiclesQuery, zone, setValue } = form;
  const endTime = useEndTime(form.quote.durationMinutes);

  if (isSignedIn && !vehiclesQuery.data) {
    return (
      <Layout {...headerProps}>
        <SessionNotices />
        <QueryFallback
          query={vehiclesQuery}
          skeleton={<FormSkeleton />}
          offlineMessage={t('parking.form.needsConnection')}
        />
      </Layout>
    );
  }

  return (
    <Layout {...headerProps} footer={<FormAction form={form} />}>
      <OfflineBanner message={t('parking.form.offline')} />
      <SessionNotices />
      <Section title={t('parking.vehicle.title')}>
        <VehicleField
          vehicles={form.vehicles}
          selectedVehicle={form.vehicle}
          onChange={vehicleId => setValue('vehicleId', vehicleId)}
          onAdd={isSignedIn ? form.addVehicle : form.openSignIn}
        />
      </Section>
      <ZoneField
        query={form.zoneQuery}
        location={form.location}
        isSearching={form.isSearchingZone}
        onSearchingChange={form.setIsSearchingZone}
        onChange={zoneCode => setValue('zoneCode', zoneCode)}
      />
      {zone && (
        <DurationField
          zone={zone}
          minutes={form.durationMinutes}
          onChange={minutes => setValue('durationMinutes', minutes)}
        />
      )}
      <PaymentSheet
        payment={form.payment}
        header={<PlateAndZone {...form.quote} />}
        note={t('parking.form.endNote', { time: endTime })}
      />
    </Layout>
  );
}
