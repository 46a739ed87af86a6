import { Message } from '../../components/common/Message';
import { Screen } from '../../components/frame/Screen';
import { LinkList } from '../../components/sharing/LinkList';

export function LinksScreen() {
  return (
    <Screen title="Shared links">
      <LinkList>
        {(links) =>
          links.length === 0 && (
            <Message
              icon="link-outline"
              title="No live links"
              text="Open a routine and choose Share to make one."
            />
          )
        }
      </LinkList>
    </Screen>
  );
}
