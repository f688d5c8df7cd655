import {invalid, Refusal} from '../../platform/errors.js';
import {refuse} from '../../platform/refuse.js';
import {NOTICES} from './notices.js';

// After these the form is worth sending again, so it comes back as it was typed.
const MENDABLE = [409, 413, 422, 429];

const describeRefusal = ({message, field, problems, duplicate}) => ({
  message,
  duplicate,
  problems: problems ?? (field ? {[field]: message} : {}),
});

const withNotice = (path, intent) => {
  const [page, query] = path.split('?');
  const parameters = new URLSearchParams(query);
  parameters.set('done', intent);
  return `${page}?${parameters}`;
};

/**
 * Adds a page that shows `view` with what `load(request)` gives, and whose forms
 * post back to it. A form's button sends `intent=NAME` or `intent=NAME:TARGET`,
 * which runs `intents[NAME](request, TARGET, reply)`.
 *
 * An intent with an entry in NOTICES then redirects, to the path that
 * `destinations[NAME](result)` gives or to this page. Any other, and a refusal,
 * shows the page again with `form`: what was sent, and what is wrong with it.
 */
export const addFormPage = (
  app,
  url,
  {view, load, intents, destinations = {}, config},
) => {
  const show = async (request, reply, state) =>
    app.sendPage(reply, view, {...(await load?.(request)), ...state});

  app.get(url, (request, reply) =>
    show(request, reply, {notice: NOTICES.get(request.query.done)}),
  );

  app.post(url, {config}, async (request, reply) => {
    const typed = request.body;
    const form = {key: typed.get('formKey') ?? 'main', typed, problems: {}};
    const [intent, target = ''] = (
      typed.get('intent') ?? Object.keys(intents)[0]
    ).split(':');
    try {
      if (!Object.hasOwn(intents, intent)) {
        throw invalid("That form couldn't be read. Try again.");
      }
      const result = await intents[intent](request, target, reply);
      if (NOTICES.has(intent)) {
        const path = destinations[intent]?.(result) ?? request.url;
        return reply.redirect(withNotice(path, intent), 303);
      }
    } catch (error) {
      if (!(error instanceof Refusal && MENDABLE.includes(error.status))) {
        throw error;
      }
      Object.assign(form, describeRefusal(refuse(error, request, reply)));
    }
    return show(request, reply, {form});
  });
};
