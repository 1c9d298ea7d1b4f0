import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gap, MAX_FONT_SCALE, Size } from '../theme';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Heading } from './Text';
import { Touchable } from './Touchable';

const BACK_ICONS = { back: 'chevron-back', close: 'close' };
const BACK_ICON_SIZE = 26;

export function ScreenHeader({ title, variant = 'heading', backType = 'back', onBack, children }) {
  const { t } = useTranslation();
  return (
    <Row gap={Gap.small} style={styles.header}>
      {onBack && (
        <Touchable aria-label={t(`common.${backType}`)} onPress={onBack} style={styles.backButton}>
          <Icon name={BACK_ICONS[backType]} size={BACK_ICON_SIZE} />
        </Touchable>
      )}
      <Heading
        level={1}
        variant={variant}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={layoutStyles.fill}
      >
        {title}
      </Heading>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: Size.touchTarget, marginTop: Gap.large, paddingHorizontal: Gap.large },
  backButton: { alignItems: 'center', marginHorizontal: -Gap.small },
});
