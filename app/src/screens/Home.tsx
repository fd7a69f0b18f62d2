import type { ComponentType } from 'react';
import { CoachMark } from '../components/Home/CoachMark';
import { homeSections } from '../components/Home/sections';
import { Logo } from '../components/shared/Logo';
import { RoundButton } from '../components/kit/RoundButton';
import { Screen } from '../components/shared/Screen';
import { useWide } from '../hooks/useWide';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';

const draw = (sections: ComponentType[]) => sections.map((Section, index) => <Section key={index} />);

export function Home({ navigation }: ScreenProps) {
  const t = useText('navigation');
  const wide = useWide();
  const { buttons, banners, summary, attention, recent, side } = homeSections;
  return (
    <>
      <Screen
        title={t('Home')}
        heading={wide ? undefined : <Logo />}
        actions={
          <>
            {draw(buttons)}
            {!wide && (
              <RoundButton
                icon="settings-outline"
                label={t('Settings')}
                onPress={() => navigation.navigate('Settings')}
              />
            )}
          </>
        }
        side={draw(wide ? [...attention, ...side] : side)}
      >
        {draw([...banners, ...summary])}
        {!wide && draw(attention)}
        {draw(recent)}
      </Screen>
      {!wide && <CoachMark />}
    </>
  );
}
