import { nameListOf, namesInUse, namesLike } from '@incident/core/forms/names';
import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { currentOrganisation, currentRecords } from '../../store/records';
import { Chip } from '../kit/Chip';
import { Row } from '../kit/Row';

type Props = { questionKey: string; typed: string; onPick: (name: string) => void };

/** The companies or projects that were named before. Show it once its field is entered: it reads every incident. */
export function EarlierNames({ questionKey, typed, onPick }: Props) {
  const t = useText('names');
  // Read once, so that the half-typed name, which is saved meanwhile, is not offered.
  const [names] = useState(() => {
    const list = nameListOf(questionKey);
    return list ? namesInUse(currentRecords(), currentOrganisation(), list) : [];
  });
  const offered = namesLike(names, typed);
  return (
    offered.length > 0 && (
      <Row wrap role="group" aria-label={t('earlier')}>
        {offered.map((name) => (
          <Chip key={name} icon="time-outline" label={name} onPress={() => onPick(name)} />
        ))}
      </Row>
    )
  );
}
