import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { space, useColors } from '../../../styles';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Page, pageStyles } from '../frame/Page';
import { Stack } from './Stack';
import { Text } from './Text';

/** An empty or failed state; its children say what to do next. */
export function Message({ icon, title, text, role, children }) {
  return (
    <Card role={role} style={styles.card}>
      <Stack gap="sm" style={styles.centered}>
        <Icon name={icon} scale="hero" />
        <Text variant="heading" level={2} centered>
          {title}
        </Text>
        {text ? (
          <Text tone="muted" centered>
            {text}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}

export function MessagePage(props) {
  return (
    <Page>
      <ScrollView contentContainerStyle={[pageStyles.column, pageStyles.centered]}>
        <Message role="alert" {...props} />
      </ScrollView>
    </Page>
  );
}

export function Loading({ label = 'Loading' }) {
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={useColors().accentText}
      style={styles.loading}
    />
  );
}

/** A request or a read that failed, with a way to try again. */
export function Failure({ error, onRetry }) {
  const isOffline = error.code === 'offline';
  return (
    <Message
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? "You're offline" : "That didn't work"}
      text={isOffline ? 'This needs a connection.' : error.message}
    >
      <Button label="Try again" tone="outline" onPress={onRetry} />
    </Message>
  );
}

/** For code that loads later, and could not be fetched. */
export const NotFetched = ({ onRetry }) => (
  <Failure error={{ code: 'offline' }} onRetry={onRetry} />
);

const styles = StyleSheet.create({
  card: { padding: space.xl, gap: space.lg },
  centered: { alignItems: 'center' },
  loading: { padding: space.xxl },
});
