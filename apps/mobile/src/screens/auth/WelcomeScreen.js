import { TRIAL_DAYS } from '@selfcare/records';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../assets/logo.png';
import { size, space } from '../../../styles';
import { DeletionNotice } from '../../components/signIn/DeletionNotice';
import { LeftoverAccounts } from '../../components/signIn/LeftoverAccounts';
import { LegalLinks } from '../../components/signIn/LegalLinks';
import { SignInForm } from '../../components/signIn/SignInForm';
import { Page, pageStyles } from '../../components/frame/Page';
import { Stack } from '../../components/common/Stack';
import { Hint, Text } from '../../components/common/Text';

export function WelcomeScreen({ route }) {
  const hasSharedRoutine = route.name === 'SignUpToAdd';
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          pageStyles.column,
          styles.content,
          { paddingBottom: bottom + space.xl },
        ]}
      >
        <Stack gap="sm" style={styles.brand}>
          {!hasSharedRoutine && <Image aria-hidden alt="" source={logo} style={styles.logo} />}
          <Text variant="display" level={1} centered>
            Self Care
          </Text>
          <Text tone="muted" centered>
            {hasSharedRoutine
              ? 'To add this routine, sign in or create an account.'
              : 'Your routines, on the right days.\nNo streaks, no scores.'}
          </Text>
        </Stack>

        <DeletionNotice />
        <SignInForm />
        <Hint centered>Free for {TRIAL_DAYS} days, with no payment card.</Hint>
        <LeftoverAccounts />
        <LegalLinks />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    paddingTop: space.xl,
    paddingHorizontal: space.xl,
  },
  brand: { alignItems: 'center' },
  logo: { width: size.logo, height: size.logo },
});
