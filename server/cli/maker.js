import {Command} from 'commander';
import {countOf} from '../../domain/text.js';
import {assignMaker} from '../features/makers/index.js';
import {withContext} from './withContext.js';

export const makerCommand = new Command('maker').description(
  'look after the makers that an import brought',
);

makerCommand
  .command('assign')
  .description(
    "hand an imported profile's launches and followers to the member who owns them, and delete that profile",
  )
  .argument('<imported>', "the imported profile's handle")
  .argument('<member>', "the member's handle")
  .action(async (importedHandle, memberHandle) => {
    const {profile, member, launches, followers} = await withContext(context =>
      assignMaker(context, {importedHandle, memberHandle}),
    );
    console.log(
      `Moved ${countOf(launches, 'launch', 'launches')} and ${countOf(followers, 'follower')} from @${profile.handle} to @${member.handle}.`,
    );
  });
