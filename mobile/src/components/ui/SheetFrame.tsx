import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '@/theme/icons';
import type { Hue } from '@/theme/palettes';
import { column, radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AboveKeyboard } from './AboveKeyboard';
import { FormScroll } from './FormScroll';
import { IconSquare } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { FULL_GROWTH, Text, TextGrowth, Unscrolled } from './Text';
import { useSingleTap } from './useSingleTap';

export interface SheetFrameProps {
  title: string;
  icon?: IconName;
  hue?: Hue;
  onClose: () => void;
  children: ReactNode;
}

/** The look of a bottom sheet. Screens use `Sheet` or `confirm`. */
export function SheetFrame({ title, icon, hue, onClose, children }: SheetFrameProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const tapScrim = useSingleTap(onClose).tap;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <AboveKeyboard style={[styles.scrim, { paddingTop: top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={tapScrim} style={StyleSheet.absoluteFill} />
        <View style={styles.sheet}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            {icon && <IconSquare name={icon} hue={hue} size={44} />}
            <Unscrolled>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
            </Unscrolled>
            <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
          </Row>
          <FormScroll contentContainerStyle={styles.body}>
            {/* Also when it opens from a header's button. */}
            <TextGrowth value={FULL_GROWTH}>{children}</TextGrowth>
          </FormScroll>
        </View>
      </AboveKeyboard>
      <View style={[styles.homeBar, { height: bottom }]} />
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    ...column,
    maxHeight: '94%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  homeBar: { backgroundColor: palette.card },
  handle: {
    width: 42,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
  header: { paddingLeft: space.lg, paddingRight: space.sm },
  title: { flex: 1 },
  body: { gap: space.md, padding: space.lg },
}));
