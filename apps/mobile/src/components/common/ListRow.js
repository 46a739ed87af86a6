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

/** A card whose fields stay out of the way until it is opened, or one of them has an error. */
export function FoldedCard({ icon, category, title, summary, hasError, children }) {
  const [isOpen, setIsOpen] = useState(false);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <Card flush>
      <ListRow
        icon={icon}
        category={category}
        title={title}
        description={summary}
        aria-expanded={isOpen}
        endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Stack style={styles.fields}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(size.word) },
  fields: { padding: space.lg, paddingTop: space.xs },
});
