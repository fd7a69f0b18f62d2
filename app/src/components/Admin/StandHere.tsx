import { describeAccuracy } from '@incident/core/geo/describe';
import type { Position } from '@incident/core/geo/distance';
import { isRough } from '@incident/core/report/input';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePosition } from '../../device/usePosition';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { LocationOff } from '../QuickReport/LocationOff';

type Props = { onFound: (position: Position) => void };

/** Takes the first fix that is sharp enough. A rough one would put every later report at the wrong site. */
function Search({ onFound, onDone }: Props & { onDone: (accuracy?: string) => void }) {
  const t = useText('admin');
  const language = useLanguage();
  const position = usePosition();
  const fix = position.status === 'found' ? position.fix : undefined;
  const take = useEffectEvent(() => {
    if (!fix) return;
    onFound({ lat: fix.lat, lng: fix.lng });
    onDone(describeAccuracy(fix, language));
  });
  useEffect(() => {
    if (fix && !isRough(fix)) take();
  }, [fix]);

  if (position.status === 'off') return <LocationOff why={t('locationOffWhy')} />;
  if (position.status === 'unavailable') return <Notice tone="warning" text={t('noPosition')} />;
  if (!fix || !isRough(fix)) return <Notice icon="locate-outline" text={t('findingPosition')} />;
  return <Notice tone="warning" title={describeAccuracy(fix, language)} text={t('tooRough')} />;
}

/** Fills in a site's position from where the admin stands. */
export function StandHere({ onFound }: Props) {
  const t = useText('admin');
  const [isSearching, setSearching] = useState(false);
  const [found, setFound] = useState<{ accuracy?: string }>();

  function finish(accuracy?: string) {
    setSearching(false);
    setFound({ accuracy });
  }

  return (
    <>
      <PillButton
        variant="secondary"
        icon="locate-outline"
        label={t('standHere')}
        onPress={() => setSearching(true)}
      />
      {isSearching ? (
        <Search onFound={onFound} onDone={finish} />
      ) : (
        found && (
          <Notice tone="success" text={[t('positionFilled'), found.accuracy].filter(Boolean).join('. ')} />
        )
      )}
    </>
  );
}
