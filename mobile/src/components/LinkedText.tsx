import { locateTextLinks, parseProfileLink, type TextLink } from '@/lib/textLinks';
import { navigationRef, openLookup } from '@/navigation/actions';
import { openExternalUrl } from '@/navigation/externalLinks';
import { resolveServerUrl } from '@/services/serverUrls';
import type { ColorName } from '@/theme/colors';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface Props {
  text: string;
  color?: ColorName;
  isSelectable?: boolean;
  onLongPress?: () => void;
}

function openTextLink(link: TextLink): void {
  if ('handle' in link) return openLookup(`@${link.handle}`);
  const handle = link.url.startsWith(resolveServerUrl('/')) && parseProfileLink(link.url);
  if (handle) navigationRef.navigate('ProfileLink', { handle });
  else openExternalUrl(link.url);
}

/** A user's text, in which links and @handles can be pressed. It must not be nested in a `Touchable`. */
export function LinkedText({ text, color, isSelectable, onLongPress }: Props): ReactNode {
  const links = locateTextLinks(text);
  return (
    <AppText color={color} selectable={isSelectable} onLongPress={onLongPress}>
      {links.map((link, index) => (
        <Fragment key={link.start}>
          {text.slice(links[index - 1]?.end, link.start)}
          <AppText role="link" color={color} onPress={() => openTextLink(link)} style={styles.link}>
            {text.slice(link.start, link.end)}
          </AppText>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
