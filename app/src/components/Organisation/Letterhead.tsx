import { attachmentLimits, pictureTypes, requirePicture } from '@incident/core/records/attachments';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useTypedValue } from '../../hooks/useTypedValue';
import { useText } from '../../i18n/useText';
import { keepFile, useMedia } from '../../store/media';
import { save, useOrganisation } from '../../store/records';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Field } from '../kit/Field';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { pickFile } from '../shared/pickFile';
import { TypedField } from '../shared/typing/TypedField';

function LogoPreview({ path }: { path: string }) {
  const t = useText('organisation');
  const photos = useText('photos');
  const media = useMedia(path);
  const [isBroken, setBroken] = useState(false);
  const absence = media.state === 'ready' || media.state === 'loading' ? undefined : photos(media.state);
  const problem = isBroken ? t('logoUnreadable') : absence;
  return (
    <View style={styles.paper}>
      {problem ? (
        <AppText color="warning">{problem}</AppText>
      ) : (
        media.uri && (
          <Image
            aria-label={t('logo')}
            source={{ uri: media.uri }}
            resizeMode="contain"
            style={styles.logo}
            onError={() => setBroken(true)}
          />
        )
      )}
    </View>
  );
}

/** What the organisation's documents say of it. */
export function Letterhead() {
  const t = useText('organisation');
  const field = useText('fields');
  const { id, attachmentPath, address, registrationNumber } = useOrganisation();
  const attempt = useAttempt();
  const change = (fields: Record<string, unknown>) => save({ entity: 'organisation', recordId: id, fields });
  const typed = (name: string, shown = '') => ({
    name: `organisation/${name}`,
    shown,
    read: (text: string) => ({ value: text.trim() }),
    onValue: (value: string | undefined) => change({ [name]: value || null }),
  });
  const typedAddress = useTypedValue(typed('address', address));
  const typedNumber = useTypedValue(typed('registrationNumber', registrationNumber));

  const choose = () =>
    pickFile(pictureTypes, attempt, async (file) => {
      requirePicture(file);
      await change({ attachmentPath: await keepFile(file.uri), attachmentName: file.name });
    });

  return (
    <Card title={t('letterhead')} gap="lg">
      <Field
        label={t('logo')}
        hint={t('logoHint', { max: attachmentLimits.megabytes })}
        error={attempt.error}
      >
        {attachmentPath && <LogoPreview key={attachmentPath} path={attachmentPath} />}
        <Row wrap>
          <PillButton
            variant="secondary"
            icon="image-outline"
            label={t(attachmentPath ? 'replaceLogo' : 'chooseLogo')}
            busy={attempt.busy}
            onPress={choose}
          />
          {attachmentPath && (
            <PillButton
              variant="secondary"
              icon="trash-outline"
              label={t('removeLogo')}
              onPress={() => attempt.run(() => change({ attachmentPath: null, attachmentName: null }))}
            />
          )}
        </Row>
      </Field>
      <TypedField label={field('address')} typed={typedAddress} />
      <TypedField label={field('registrationNumber')} hint={t('companyHint')} typed={typedNumber} />
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: {
    height: size.textArea,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  logo: { width: '100%', height: '100%' },
});
