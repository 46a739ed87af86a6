import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { radius, space, stroke, themed } from '../../../styles';
import { CategoryDisc } from './CategoryDisc';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** `flush` leaves the padding to rows that bring their own. */
export function Card({ flush, style, ...props }) {
  const styles = useStyles();
  return (
    <Stack
      gap={flush ? 'none' : 'md'}
      {...props}
      style={[styles.card, !flush && styles.padded, style]}
    />
  );
}

/** A tinted box for what the app has to say about a choice. */
export function Callout(props) {
  return <Stack gap="hair" {...props} style={useStyles().callout} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a line between each two. */
export const ListCard = ({ children }) => (
  <Card flush>
    {/* eslint-disable-next-line es-x/no-iterator-prototype-toarray -- React's own method */}
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export function SectionTitle({ icon, category, title, children }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.section}>
      {category ? <CategoryDisc category={category} small /> : <Icon name={icon} />}
      <Text variant="heading" level={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

export function Badge({ label }) {
  return (
    <Text variant="badge" tone="accentText" style={useStyles().badge}>
      {label}
    </Text>
  );
}

const useStyles = themed((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: colors.lowShadow },
  padded: { padding: space.lg },
  callout: { backgroundColor: colors.tint, borderRadius: radius.md, padding: space.md },
  divider: { height: stroke.thin, backgroundColor: colors.hairline },
  section: { marginTop: space.sm },
  title: { flex: 1 },
  badge: {
    backgroundColor: colors.tint,
    borderRadius: radius.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    overflow: 'hidden',
    flexShrink: 1,
  },
}));
