import {sql} from 'kysely';

const TICK_MS = 1000;
const LONGEST_RECHECK_MS = 60_000;

/**
 * Repeating work on the server's clock. Each turn is claimed in the database,
 * so one process takes it and a restart neither skips nor repeats it.
 */
export const createJobs = ({db, clock, log}) => {
  const jobs = [];
  let timer;

  // The second bound frees a job after the clock was set back.
  const claim = ({name, periodMs}, now) =>
    db.row(sql`
      insert into job_runs (name, started_at) values (${name}, ${new Date(now)})
      on conflict (name) do update set started_at = excluded.started_at
      where job_runs.started_at <= ${new Date(now - periodMs)}
         or job_runs.started_at > ${new Date(now + periodMs)}
      returning name`);

  const runIfDue = async job => {
    const now = clock.now().getTime();
    const recheckMs = Math.min(job.periodMs, LONGEST_RECHECK_MS);
    if (Math.abs(now - job.checkedAt) < recheckMs) {
      return;
    }
    job.checkedAt = now;
    if (await claim(job, now)) {
      await job.work();
    }
  };

  const runDue = () =>
    Promise.all(
      jobs.map(job => {
        job.running ??= runIfDue(job)
          .catch(err => log.error({err, job: job.name}, 'A job failed'))
          .finally(() => {
            job.running = null;
          });
        return job.running;
      }),
    );

  return {
    every: (seconds, name, work) => {
      jobs.push({name, work, periodMs: seconds * 1000, checkedAt: 0});
    },
    runDue,
    start: () => {
      timer = setInterval(runDue, TICK_MS);
    },
    stop: () => {
      clearInterval(timer);
      return Promise.all(jobs.map(job => job.running));
    },
  };
};
