import { Fragment } from 'react';
import { Card, SectionTitle } from '../../components/common/Card';
import { Screen } from '../../components/frame/Screen';
import { Text } from '../../components/common/Text';
import { PRIVACY } from '../../text/privacy';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {PRIVACY.map(({ icon, title, paragraphs }) => (
        <Fragment key={title}>
          <SectionTitle icon={icon} title={title} />
          {/* A stop for Tab, or a keyboard could not scroll a page that has no controls. */}
          <Card tabIndex={0}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
