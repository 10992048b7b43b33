import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AboveKeyboard } from './AboveKeyboard';
import { FormScroll } from './FormScroll';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SCROLLING } from './scrolling';
import { Unscrolled } from './Text';
import { ToastHost } from './Toast';

interface Status {
  /** Under the header. */
  banners?: ReactNode;
  /** Above the toast. */
  news?: ReactNode;
  busy: boolean;
}

/** What every screen shows of the app's state. The layout provides it. */
export const ScreenStatus = createContext<Status>({ busy: false });

interface ScreenProps extends ScreenHeaderProps {
  /** In place of the usual header. */
  header?: ReactNode;
  /** Stays under the header while the body scrolls, as a search field does. */
  pinned?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False when the body is a `ScreenList`, or lays itself out. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({ header, pinned, footer, scroll = true, children, ...rest }: ScreenProps) {
  const styles = useStyles();
  const { banners, news, busy } = use(ScreenStatus);
  const insets = useSafeAreaInsets();
  // The tab bar clears the home bar itself.
  const bottom = rest.tab ? 0 : insets.bottom;
  return (
    <View
      role="main"
      aria-busy={busy}
      style={[styles.page, { paddingTop: insets.top, paddingBottom: bottom }]}
    >
      <AboveKeyboard style={styles.fill}>
        <Unscrolled>
          {header ?? <ScreenHeader {...rest} />}
          <InFront>{banners}</InFront>
          {pinned && <View style={styles.pinned}>{pinned}</View>}
        </Unscrolled>
        {scroll ? (
          <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <Unscrolled>
          <InFront>
            {news}
            <ToastHost />
          </InFront>
          {footer && (
            <View style={styles.footerRule}>
              <View style={styles.footer}>{footer}</View>
            </View>
          )}
        </Unscrolled>
      </AboveKeyboard>
    </View>
  );
}

function InFront({ children }: { children: ReactNode }) {
  return useIsFocused() && children;
}

/** A long list with the screen's gutters, as the body of `<Screen scroll={false}>`. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...list
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  const styles = useStyles();
  return (
    <FlatList
      {...SCROLLING}
      onEndReachedThreshold={0.5}
      contentContainerStyle={[styles.body, styles.list, contentContainerStyle]}
      {...list}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  pinned: { ...column, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  body: {
    ...column,
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  list: { gap: space.sm },
  footerRule: { borderTopWidth: 1, borderColor: palette.outline },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
