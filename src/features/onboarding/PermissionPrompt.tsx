import { type ReactElement, useState, useTransition } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { FieldError } from '~/components/FieldError';
import { TextButton } from '~/components/TextButton';
import { getRetryLabel } from '~/features/permissions/permissionPresentation';
import { enablePermissions } from '~/features/permissions/requestPermissions';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import type { PermissionRequest } from './onboardingSteps';
import { PermissionResult } from './PermissionResult';

interface PermissionPromptProps {
  request: PermissionRequest;
  onContinue: () => void;
}

/** Offers `request` until each of its permissions is determined, then shows the statuses. */
export function PermissionPrompt({ request, onContinue }: PermissionPromptProps): ReactElement {
  const styles = useStyles();
  const context = useAppContext();
  const permissions = useAppStore((state) => state.permissions);
  const [hasFailed, setHasFailed] = useState(false);
  const [isRequesting, startRequest] = useTransition();

  function handleEnable(): void {
    startRequest(async () => {
      await enablePermissions(context, request.kinds);
      setHasFailed(context.store.getState().stepErrors.permissions !== undefined);
    });
  }

  if (permissions === null || request.kinds.some((kind) => permissions[kind] === 'undetermined')) {
    return (
      <View style={styles.actions}>
        <FieldError
          message={hasFailed ? 'iOS didn’t finish the request. Try again, or skip it.' : null}
        />
        <Button
          label={request.actionLabel}
          variant="primaryOnSky"
          isDisabled={isRequesting}
          onPress={handleEnable}
        />
        <TextButton label="Skip for now" color="onSky" onPress={onContinue} />
      </View>
    );
  }
  return (
    <View style={styles.actions}>
      <View style={styles.results}>
        {request.kinds.map((kind) => (
          <PermissionResult key={kind} kind={kind} statuses={permissions} />
        ))}
      </View>
      <View style={styles.buttonRow}>
        {request.kinds.some((kind) => permissions[kind] === 'denied') && (
          <View style={styles.button}>
            <Button
              label={getRetryLabel(request.kinds)}
              variant="secondaryOnSky"
              onPress={handleEnable}
            />
          </View>
        )}
        <View style={styles.button}>
          <Button label="Continue" variant="primaryOnSky" onPress={onContinue} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { gap: spacing.xs },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1 },
  results: {
    gap: spacing.xs,
    marginBottom: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.list,
    backgroundColor: colors.onSkyFill,
  },
}));
