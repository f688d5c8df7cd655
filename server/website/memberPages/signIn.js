import {returnProblem} from '../../../domain/providers.js';
import {
  finishSignIn,
  listProviders,
  startSignIn,
} from '../../features/auth/index.js';
import {invalid} from '../../platform/errors.js';
import {refuse} from '../../platform/refuse.js';
import {noSuchPage} from '../errorPages.js';
import {HTML, render} from '../render.js';
import {describeCookies} from './cookies.js';
import {NOTICES} from './notices.js';

const MEMBER_PAGE = /^\/(submit|launches|account|moderation)[\w/-]*/;

// Whatever is asked for, a sign-in ends on one of our own pages.
const destinationOf = next =>
  String(next).match(MEMBER_PAGE)?.[0] ?? '/launches';

export const signInPath = next => `/sign-in?next=${destinationOf(next)}`;

export const signInPages = async (app, {context}) => {
  const {session, attempt} = describeCookies(context.settings);
  const limited = {preHandler: app.limit.signIns};

  const offerProviders = (reply, next, problem) =>
    reply.type(HTML).send(
      render(context, 'member/signIn', {
        providers: listProviders(context),
        next: destinationOf(next),
        problem,
        notice: NOTICES.get(reply.request.query.done),
      }),
    );

  app.get('/sign-in', ({viewer, query}, reply) =>
    viewer
      ? reply.redirect(destinationOf(query.next))
      : offerProviders(reply, query.next),
  );

  // A link, not a form: browsers hold a form's every redirect to `form-action`.
  app.get('/sign-in/:provider', limited, async ({params, query}, reply) => {
    const {provider} = params;
    if (!listProviders(context).includes(provider)) {
      throw noSuchPage();
    }
    const {authorizeUrl, verifier} = await startSignIn(context, {
      provider,
      client: 'website',
    });
    const kept = [provider, verifier, destinationOf(query.next)].join(' ');
    return reply
      .setCookie(attempt.name, kept, attempt.options)
      .redirect(authorizeUrl);
  });

  app.get('/sign-in/finish', limited, async (request, reply) => {
    const {code, state, error} = request.query;
    const [provider, verifier, next] =
      request.cookies[attempt.name]?.split(' ') ?? [];
    reply.clearCookie(attempt.name, attempt.options);
    if (error) {
      return offerProviders(reply, next, returnProblem(error));
    }
    try {
      if (![code, state, verifier].every(part => typeof part === 'string')) {
        throw invalid(returnProblem('expired'));
      }
      const {token} = await finishSignIn(context, {
        provider,
        code,
        state,
        verifier,
      });
      return reply
        .setCookie(session.name, token, session.options)
        .redirect(destinationOf(next));
    } catch (failure) {
      return offerProviders(
        reply,
        next,
        refuse(failure, request, reply).message,
      );
    }
  });
};
