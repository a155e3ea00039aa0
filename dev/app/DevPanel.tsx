import { callApi } from '@/api/client';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { signOut, startSession } from '@/queries/session/session';
import { useSessionStore } from '@/store/sessionStore';
import { runAction } from '@/store/toastStore';
import { useColors } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/layout';
import { QueryClient, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DEMO_REEL_URL, devRoutes, type DevStatus } from '../devRoutes';
import { playShare } from './shareStandIn';

const PANEL_WIDTH = 280;
const POLL_INTERVAL_MS = 1000;
const INSTAGRAM_LABELS: Record<DevStatus['instagram'], string> = {
  'stand-in': 'From the local stand-in. Set DEV_INSTAGRAM=live to fetch real ones.',
  live: 'Live, from instagram.com.',
  off: 'Turned off.',
};

// Separate from the app's client, which is cleared at sign-out.
const panelQueryClient = new QueryClient();

async function switchAccount(email: string): Promise<void> {
  if (useSessionStore.getState().token) await signOut();
  await startSession(await callApi(devRoutes.signIn, { email }));
}

function SidePanel({ accounts, latestCode, instagram }: DevStatus): ReactNode {
  return (
    <View style={styles.sidePanel}>
      <AppText variant="label" color="accent">
        Demo accounts: tap to sign in
      </AppText>
      {accounts.map(({ email, description }) => (
        <ListRow
          key={email}
          title={email}
          subtitle={description}
          onPress={() => runAction(() => switchAccount(email))}
        />
      ))}
      <AppText variant="label" color="accent">
        Latest sign-in code
      </AppText>
      <ListRow title={latestCode?.code ?? 'None sent yet'} subtitle={latestCode?.to} />
      <AppText variant="label" color="accent">
        Instagram previews
      </AppText>
      <AppText variant="detail" color="secondary">
        {INSTAGRAM_LABELS[instagram]}
      </AppText>
      <Button
        variant="tonal"
        icon="share-outline"
        label="Play a share from Instagram"
        onPress={() => playShare(`${DEMO_REEL_URL}?igsh=demo`)}
      />
    </View>
  );
}

function BottomPanel({ accounts, latestCode, instagram }: DevStatus): ReactNode {
  return (
    <View style={styles.bottomPanel}>
      <AppText variant="detail" color="secondary" isCentered>
        Latest code: {latestCode?.code ?? 'none'} · Instagram: {instagram}
      </AppText>
      <ChipRow>
        {accounts.map(({ email }) => (
          <Chip key={email} label={email} onPress={() => runAction(() => switchAccount(email))} />
        ))}
      </ChipRow>
    </View>
  );
}

/** Draws the test logins beside the app. On a narrow screen they are below it, until someone signs in. */
export function DevPanel({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const isWide = useWindowDimensions().width >= MAX_CONTENT_WIDTH + PANEL_WIDTH;
  const isSignedOut = useSessionStore((state) => state.token === null);
  const { data: status } = useQuery(
    {
      queryKey: [devRoutes.getStatus.path],
      queryFn: () => callApi(devRoutes.getStatus, {}),
      refetchInterval: isSignedOut && POLL_INTERVAL_MS,
    },
    panelQueryClient,
  );

  return (
    <View style={[styles.fill, isWide && styles.row]}>
      <View role="main" style={styles.fill}>
        {children}
      </View>
      {status && (isWide || isSignedOut) && (
        <View role="complementary" aria-label="Development" style={{ backgroundColor: colors.surface }}>
          {isWide ? <SidePanel {...status} /> : <BottomPanel {...status} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: { width: PANEL_WIDTH, gap: SPACING.md, padding: SPACING.lg },
  bottomPanel: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
