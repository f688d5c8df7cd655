import {shiftDay} from '../../../domain/days.js';
import {checkField, FIELDS} from '../../../domain/fields.js';
import {
  editLaunch,
  listOpenDays,
  readOwnLaunch,
  submitLaunch,
} from '../../features/launches/index.js';
import {refuseSuspended} from '../../features/sessions/index.js';
import {newId} from '../../platform/ids.js';
import {paths} from '../paths.js';
import {render} from '../render.js';
import {loadCategoryPicker} from './categoryPicker.js';
import {addFormPage} from './formPage.js';
import {keepUploadedLogo, readKeptLogo} from './keptLogo.js';

const TEXT_FIELDS = [
  'formId',
  'name',
  'tagline',
  'description',
  'websiteUrl',
  'launchDay',
];

const readTyped = (context, form) => ({
  ...Object.fromEntries(TEXT_FIELDS.map(name => [name, form.get(name) ?? ''])),
  categoryIds: form.getAll('categoryIds'),
  removeLogo: form.has('removeLogo'),
  logo: readKeptLogo(context, form),
});

const logoUrlOf = ({logo, removeLogo, logoUrl}) => {
  if (logo) {
    return `data:image/webp;base64,${logo.toString('base64')}`;
  }
  return removeLogo ? null : logoUrl;
};

/** What the form shows: the `saved` launch, overlaid with whatever was sent. */
const loadForm = async (context, {viewer, body}, saved) => {
  refuseSuspended(viewer);
  const draft = {...saved, ...(body && readTyped(context, body))};
  return {
    draft: {...draft, logoUrl: logoUrlOf(draft)},
    ...(await loadCategoryPicker(context, body)),
    days: await listOpenDays(context),
  };
};

/** The one form that submits a launch and edits it. */
export const launchFormPages = async (app, {context}) => {
  const readSent = async request => {
    await app.limit[request.upload ? 'uploads' : 'posts'](request);
    const logoProblem = await keepUploadedLogo(context, request);
    return {...readTyped(context, request.body), logoProblem};
  };

  addFormPage(app, '/submit', {
    view: 'member/launchForm',
    load: request =>
      loadForm(context, request, {
        formId: newId(),
        launchDay: shiftDay(context.clock.today(), 1),
        categoryIds: [],
        voteCount: 0,
        commentCount: 0,
      }),
    intents: {
      submit: async request =>
        submitLaunch(context, request.viewer.memberId, await readSent(request)),
      preview: readSent,
    },
    destinations: {submit: paths.launch},
  });

  addFormPage(app, '/launches/:id/edit', {
    view: 'member/launchForm',
    load: async request => {
      const {viewer, params} = request;
      const launch = await readOwnLaunch(context, viewer.memberId, params.id);
      return {launch, ...(await loadForm(context, request, launch))};
    },
    intents: {
      save: async request =>
        editLaunch(
          context,
          request.viewer.memberId,
          request.params.id,
          await readSent(request),
        ),
      preview: readSent,
    },
    destinations: {save: paths.launch},
  });

  // The preview's logo while there is none, which follows the name as it is typed.
  app.get('/submit/monogram.svg', ({query}, reply) => {
    const {value: name = '?'} = checkField(
      FIELDS.productName,
      String(query.name),
    );
    return reply
      .type('image/svg+xml')
      .send(render(context, 'xml/monogram', {name}));
  });
};
