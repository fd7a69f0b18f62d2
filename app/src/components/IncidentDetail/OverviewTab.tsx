import { can } from '@incident/core/rules/permissions';
import { canEditIncident, isCounted } from '@incident/core/rules/status';
import { categoryLabels, yesNoUnknownLabels } from '@incident/core/text/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { use, useDeferredValue } from 'react';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { PaneContext, useWide } from '../../hooks/useWide';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useMe, useRecord } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Details } from '../kit/Details';
import { Field } from '../kit/Field';
import { IncidentBadges } from '../shared/IncidentBadges';
import { Notice } from '../kit/Notice';
import { PhotoGallery } from '../shared/photos/PhotoGallery';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { LegalFlags } from '../StandardForm/LegalFlags';
import { UrgentAnswer } from '../Urgent/UrgentAnswer';
import { VoidedNotice } from '../Voiding/VoidedNotice';
import { VoidOrDelete } from '../Voiding/VoidOrDelete';
import { GuestCard } from '../Posters/GuestCard';
import { useGuestReport } from '../Posters/useGuestReport';
import { DeadlineNotice } from '../Investigation/DeadlineNotice';
import { SignRequest } from '../Investigation/SignRequest';
import { RaisedFrom } from '../Observations/RaisedFrom';
import { Delivery } from './Delivery';
import { HeldOpenNotice } from './HeldOpenNotice';
import { KeptColumns } from './KeptColumns';
import { PlaceCard } from './PlaceCard';
import { StatusCard } from './StatusCard';
import { TabPage } from '../shared/TabPage';
import type { TabProps } from '../shared/tabProps';

export default function OverviewTab({ incident }: TabProps) {
  const { id, number, category, anyoneHurt, closedAt } = incident;
  const t = useText('incidentDetail');
  const field = useText('fields');
  const language = useLanguage();
  const dates = useDates();
  const navigation = useNavigation();
  const me = useMe();
  const wide = useWide();
  const isInPane = use(PaneContext) !== undefined;
  const site = useRecord('site', incident.siteId);
  const guestReport = useGuestReport(incident);
  const reporter = useMemberName(incident.reporterUid);
  // After a save, the report and its delivery state show first; the rest follows a frame later.
  const drawRest = useDeferredValue(true, false);
  const isDraft = incident.status === 'draft';
  const mayEdit = canEditIncident(me, incident);
  const edit = () => navigation.navigate('QuickReport', { incidentId: id });
  const fillIn = () => navigation.navigate('IncidentDetail', { id, tab: 'standard' });

  const followUp = can(me, 'investigate', incident) && isCounted(incident) && (
    <StatusCard incident={incident} />
  );
  const placeInMain = wide && followUp;
  const side = (
    <>
      {!isInPane && followUp}
      {!placeInMain && <PlaceCard incident={incident} />}
      <RaisedFrom incidentId={id} />
      {can(me, 'seeConfidential') && number !== undefined && (
        <PillButton
          variant="secondary"
          icon="time-outline"
          label={t('history')}
          onPress={() => navigation.navigate('IncidentHistory', { id })}
        />
      )}
      <VoidOrDelete incident={incident} />
    </>
  );

  return (
    <TabPage side={drawRest ? side : <></>}>
      {isDraft && (
        <Notice
          tone="neutral"
          icon="create-outline"
          title={t('draft')}
          text={t('draftHint')}
          action={mayEdit ? { label: t('finishDraft'), onPress: edit } : undefined}
        />
      )}
      <VoidedNotice incident={incident} />
      <Delivery incident={incident} />
      <HeldOpenNotice incident={incident} />
      <UrgentAnswer incident={incident} />
      {can(me, 'seeInjuries') && <LegalFlags incident={incident} onFillIn={fillIn} />}
      {can(me, 'seeInjuries') && <DeadlineNotice incident={incident} />}
      <SignRequest incident={incident} />
      {/* Beside the table, one report after another is judged without scrolling. */}
      {isInPane && followUp}
      <Card
        title={incident.title}
        trailing={mayEdit && <RoundButton icon="create-outline" label={t('edit')} onPress={edit} />}
      >
        {!wide && (
          <Row wrap gap="xs">
            <IncidentBadges incident={incident} />
          </Row>
        )}
        {!!incident.description && <AppText selectable>{incident.description}</AppText>}
        {incident.photoPaths.length > 0 && <PhotoGallery paths={incident.photoPaths} />}
        <Details
          details={[
            [field('number'), number ? `#${number}` : t('noNumber')],
            [field('category'), category && categoryLabels[category][language]],
            [field('occurredAt'), dates.occurred(incident)],
            [field('reporterUid'), reporter],
            [field('siteId'), site?.name],
            [field('anyoneHurt'), anyoneHurt && yesNoUnknownLabels[anyoneHurt][language]],
            [field('reference'), incident.reference],
            [field('closedAt'), closedAt && dates.occurred({ ...incident, occurredAt: closedAt })],
          ]}
        />
        {!!incident.closeReason && (
          <Field label={field('closeReason')}>
            <AppText selectable>{incident.closeReason}</AppText>
          </Field>
        )}
      </Card>
      <KeptColumns incident={incident} />
      <GuestCard report={guestReport} hasThread />
      {placeInMain && <PlaceCard incident={incident} />}
    </TabPage>
  );
}
