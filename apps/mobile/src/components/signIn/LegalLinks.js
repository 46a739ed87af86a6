import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { space } from '../../../styles';
import { useLoaded } from '../../hooks/useTask';
import { callOpenApi } from '../../store/account';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

function LegalLink({ label, onPress }) {
  return (
    <Tappable onPress={onPress} style={styles.link}>
      <Text variant="label" tone="accentText">
        {label}
      </Text>
    </Tappable>
  );
}

/** The privacy policy and the terms that the server names. Without a policy, the app's own page. */
export function LegalLinks() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { data } = useLoaded(useCallback(() => dispatch(callOpenApi('getLegalLinks')), [dispatch]));
  const { privacyUrl, termsUrl } = data ?? {};
  return (
    <Row gap="sm" wrap style={styles.row}>
      <LegalLink
        label="Privacy policy"
        onPress={() => (privacyUrl ? Linking.openURL(privacyUrl) : navigation.navigate('Privacy'))}
      />
      {termsUrl && <LegalLink label="Terms of use" onPress={() => Linking.openURL(termsUrl)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  link: { paddingHorizontal: space.sm },
});
