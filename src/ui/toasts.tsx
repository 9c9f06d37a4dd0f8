import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { toast, Toaster } from 'sonner-native';
import { Text } from './Text';
import { FLOATING_SHADOW, makeStyles, radius, space, TARGET } from './theme';
import { Touchable } from './Touchable';

interface ToastContent {
  message: string;
  problem?: boolean;
  action?: { label: string; onPress: () => void };
}

function Toast({ message, problem, action, onDone }: ToastContent & { onDone: () => void }): ReactElement {
  const styles = useStyles();
  const press = (): void => {
    onDone();
    action?.onPress();
  };
  return (
    <View style={styles.margin}>
      <View role={problem ? 'alert' : 'status'} style={[styles.toast, problem && styles.problem]}>
        <Text variant="detail" color="background" style={styles.message}>
          {message}
        </Text>
        {(action || problem) && (
          <Touchable feedback="fade" onPress={press} style={styles.action}>
            <Text variant="label" color="background" style={styles.actionLabel}>
              {action?.label ?? t`OK`}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

let shown: string | number | undefined;

/** One toast at a time, so that Undo always means the last thing done. */
export function showToast(content: ToastContent): void {
  if (shown !== undefined) toast.dismiss(shown);
  const duration = content.action || content.problem ? 9000 : 2500;
  const id = toast.custom(<Toast {...content} onDone={() => toast.dismiss(id)} />, { duration });
  shown = id;
  AccessibilityInfo.announceForAccessibility(content.message);
}

/** Above the banner and the floating buttons. */
const CLEARANCE = 140;
/** Browsers run only Reanimated's predefined animations. */
const ANIMATION = { enter: FadeInDown.duration(160), exit: FadeOut.duration(120) };

export function ToastHost(): ReactElement {
  return <Toaster position="bottom-center" offset={CLEARANCE} swipeToDismissDirection="left" animation={ANIMATION} />;
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  margin: { alignItems: 'center', paddingHorizontal: space.lg },
  toast: {
    maxWidth: '100%',
    minHeight: TARGET + space.xs,
    // Large text needs the whole width, so the action goes under it.
    ...(textScale > 1.5 ? { alignItems: 'flex-end' } : { flexDirection: 'row', alignItems: 'center' }),
    borderRadius: radius.md,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  problem: { backgroundColor: colors.danger },
  message: { flexShrink: 1, maxWidth: 460, marginHorizontal: space.lg, marginVertical: space.md },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    paddingRight: space.lg,
    paddingLeft: space.xs,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
