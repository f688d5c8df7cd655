import {Command} from 'commander';
import {findMemberByHandle, setModerator} from '../features/members/index.js';
import {invalid} from '../platform/errors.js';
import {withContext} from './withContext.js';

const appoint = moderator => handle =>
  withContext(async context => {
    const member = await findMemberByHandle(context, handle);
    if (!member) {
      throw invalid(
        `No member has the handle "${handle}". They need to sign in once first.`,
      );
    }
    if (member.imported) {
      throw invalid(
        `@${member.handle} is an imported profile, which nobody can sign in to.`,
      );
    }
    await setModerator(context, member.id, moderator);
    console.log(
      `@${member.handle} is ${moderator ? 'a' : 'not a'} moderator now.`,
    );
  });

export const moderatorCommand = new Command('moderator').description(
  'choose who may open /moderation',
);

moderatorCommand
  .command('add')
  .description('make a member a moderator')
  .argument('<handle>', "the member's handle")
  .action(appoint(true));

moderatorCommand
  .command('remove')
  .description('make a moderator an ordinary member again')
  .argument('<handle>', "the moderator's handle")
  .action(appoint(false));
