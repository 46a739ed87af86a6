import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { size, space, textWidth } from '../../../styles';
import { Card } from './Card';
import { CategoryDisc } from './CategoryDisc';
import { Icon, IconDisc } from './Icon';
import { Row, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Hint, Text } from './Text';

/** A row of a flush Card: the disc of an icon or a category, a title, a description and, if it can be tapped, a chevron. */
export function ListRow({
  icon,
  category,
  title,
  description,
  tone,
  endIcon = 'chevron-forward',
  children,
  ...props
}) {
  const Frame = props.onPress ? Tappable : Stack;
  return (
    <Frame style={styles.row} {...props}>
      <Row>
        <Row grow wrap>
          {icon && <IconDisc name={icon} tone={tone} />}
          {category && <CategoryDisc category={category} />}
          <Stack gap="hair" style={styles.text}>
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
            {description ? <Hint>{description}</Hint> : null}
            {children}
          </Stack>
        </Row>
        {props.onPress && endIcon && <Icon name={endIcon} tone="muted" />}
      </Row>
    </Frame>
  );
}

/**
 * Fields that stay out of the way until they are opened, or one of them has an error. `inCard` is
 * for a place among the other fields of a padded card.
 */
export function Fold({ summary, hasError, startsOpen = false, inCard, children, ...heading }) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <Stack gap="none" style={inCard && styles.inCard}>
      <ListRow
        {...heading}
        description={summary}
        aria-expanded={isOpen}
        endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Stack style={styles.fields}>{children}</Stack>}
    </Stack>
  );
}

export const FoldedCard = (props) => (
  <Card flush>
    <Fold {...props} />
  </Card>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(size.word) },
  inCard: { marginHorizontal: -space.lg, marginVertical: -space.sm },
  fields: { padding: space.lg, paddingTop: space.xs },
});
