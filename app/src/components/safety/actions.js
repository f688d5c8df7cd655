import {unblockMember} from '../../hooks/useBlocks';
import {sharePage} from '../../state/links';
import {defineMemberAction} from '../../state/memberActions';
import {hasRelation} from '../../state/relations';
import {openSheet} from '../../state/sheet';
import {lazyPart} from '../common/lazyPart';

const MenuSheet = lazyPart(() => import('./MenuSheet'));
const ReportSheet = lazyPart(() => import('./ReportSheet'));
const BlockSheet = lazyPart(() => import('./BlockSheet'));

const report = defineMemberAction('report', {
  prompt: ({name, product, member}) => ({
    title: `Sign in to report ${name}`,
    product,
    member,
  }),
  run: target => openSheet(ReportSheet, target),
});

const block = defineMemberAction('block', {
  prompt: member => ({title: `Sign in to block ${member.displayName}`, member}),
  run: member => openSheet(BlockSheet, {member}),
});

export const reportMember = member =>
  report({
    targetType: 'user',
    targetId: member.id,
    name: member.displayName,
    member,
  });

const reportItem = onPress => ({
  icon: 'flag-outline',
  label: 'Report',
  onPress,
});

const blockItem = member =>
  hasRelation('blockedIds', member.id)
    ? {
        icon: 'account-check-outline',
        label: 'Unblock',
        onPress: () => unblockMember(member),
      }
    : {
        icon: 'account-cancel-outline',
        label: 'Block',
        isDanger: true,
        onPress: () => block(member),
      };

/** Opens a "…" menu: see MenuSheet for `{title, message, items}`. */
export const openMenu = menu => openSheet(MenuSheet, menu);

export const openProductMenu = ({id, name, tagline, logoUrl}) =>
  openMenu({
    title: name,
    message: tagline,
    items: [
      {
        icon: 'share-variant-outline',
        label: 'Share',
        // iOS shows no share sheet over a sheet that is closing.
        staysOpen: true,
        onPress: () => sharePage(`/products/${id}`, name),
      },
      reportItem(() =>
        report({
          targetType: 'product',
          targetId: id,
          name,
          product: {id, name, logoUrl},
        }),
      ),
    ],
  });

export const openProfileMenu = member =>
  openMenu({
    title: member.displayName,
    message: `@${member.handle}`,
    items: [reportItem(() => reportMember(member)), blockItem(member)],
  });

export const openCommentMenu = ({id, author}) => {
  const name = `${author.displayName}'s comment`;
  openMenu({
    title: name,
    items: [
      reportItem(() =>
        report({targetType: 'comment', targetId: id, name, member: author}),
      ),
      blockItem(author),
    ],
  });
};
