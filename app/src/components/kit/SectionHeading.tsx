import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { PillButton } from './PillButton';
import { Row } from './Row';

type Props = { title: string; action?: { label: string; onPress: () => void } };

export function SectionHeading({ title, action }: Props) {
  return (
    <Row style={styles.heading}>
      <AppText variant="heading" role="heading" aria-level={2} grow>
        {title}
      </AppText>
      {action && (
        <PillButton
          variant="text"
          {...action}
          accessibilityLabel={`${action.label}: ${title}`}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  // The link keeps its full touch target without making the line taller.
  action: { marginVertical: -space.md, marginRight: -space.sm },
});
