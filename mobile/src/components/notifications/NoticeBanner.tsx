import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { dismissNotice, useNotices } from '@/lib/notifications/notices';
import { openTarget } from '@/lib/notifications/openTarget';
import { column, space } from '@/theme/tokens';

/** The newest in-app notice, under the screen's header. Older ones wait behind it. */
export function NoticeBanner() {
  const notice = useNotices(({ notices }) => notices.at(-1));
  if (!notice) return null;
  const { id, title, body, payload } = notice;
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Card flush>
        <ListRow
          icon="notifications"
          title={title}
          detail={body}
          onPress={() => {
            dismissNotice(id);
            openTarget(payload);
          }}
          trailing={
            <IconButton
              icon="close"
              label="Dismiss"
              tone="muted"
              onPress={() => dismissNotice(id)}
            />
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
