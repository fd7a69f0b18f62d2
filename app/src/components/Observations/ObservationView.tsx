import type { Observation } from '@incident/core/records/observation';
import { can } from '@incident/core/rules/permissions';
import { observationTypeLabels } from '@incident/core/text/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useMe, useRecord } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { DeleteButton } from '../shared/DeleteButton';
import { Details } from '../kit/Details';
import { incidentName } from '../shared/incidentName';
import { LostValues } from '../shared/LostValues';
import { MapPin } from '../shared/MapPin';
import { Notice } from '../kit/Notice';
import { PhotoGallery } from '../shared/photos/PhotoGallery';
import { PillButton } from '../kit/PillButton';
import { Screen } from '../shared/Screen';
import { SyncBadge } from '../shared/SyncBadge';
import { GuestCard } from '../Posters/GuestCard';
import { FollowUp } from './FollowUp';
import { RaiseSheet } from './RaiseSheet';

export function ObservationView({ observation }: { observation: Observation }) {
  const { id, link, raisedIncidentId } = observation;
  const t = useText('observations');
  const field = useText('fields');
  const common = useText('common');
  const language = useLanguage();
  const dates = useDates();
  const navigation = useNavigation();
  const me = useMe();
  const author = useMemberName(observation.authorUid);
  const site = useRecord('site', observation.siteId);
  const incident = useRecord('incident', raisedIncidentId);
  const [raising, setRaising] = useState(false);

  return (
    <Screen title={observationTypeLabels[observation.type][language]} width="narrow">
      {incident ? (
        <Notice
          title={t('raised')}
          text={incidentName(incident.number, incident.title)}
          onPress={() => navigation.navigate('IncidentDetail', { id: incident.id })}
        />
      ) : (
        raisedIncidentId && !can(me, 'investigate') && <Notice text={t('raised')} />
      )}
      <LostValues entity="observation" record={observation} />
      <Card title={observation.title} trailing={<SyncBadge entity="observation" id={id} />}>
        {!!observation.description && <AppText selectable>{observation.description}</AppText>}
        {observation.photoPaths.length > 0 && <PhotoGallery paths={observation.photoPaths} />}
        <Details
          details={[
            [field('createdAt'), dates.full(observation.createdAt)],
            [t('author'), author],
            [field('siteId'), site?.name],
            [field('address'), observation.address === site?.name ? undefined : observation.address],
            [field('reference'), observation.reference],
          ]}
        />
        <MapPin record={observation} />
        {link && (
          <PillButton
            variant="text"
            icon="open-outline"
            label={t('source')}
            onPress={() => Linking.openURL(link)}
          />
        )}
      </Card>
      <GuestCard report={observation} />
      <FollowUp observation={observation} />
      {can(me, 'investigate') && !incident && (
        <PillButton
          variant="secondary"
          icon="arrow-up-circle-outline"
          label={t('raise')}
          onPress={() => setRaising(true)}
        />
      )}
      {can(me, 'edit', observation) && (
        <PillButton
          variant="secondary"
          icon="create-outline"
          label={common('edit')}
          onPress={() => navigation.navigate('ObservationEditor', { id })}
        />
      )}
      {can(me, 'delete') && (
        <DeleteButton
          entity="observation"
          id={id}
          question={t('deleteTitle')}
          consequence={t('deleteHint')}
        />
      )}
      {raising && <RaiseSheet observation={observation} onClose={() => setRaising(false)} />}
    </Screen>
  );
}
