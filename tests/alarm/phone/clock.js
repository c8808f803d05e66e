const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

const flush = () => new Promise((resolve) => setImmediate(resolve));

/** Simulated time. Promises settle between one job and the next. */
class Clock {
  jobs = new Set();

  constructor(now) {
    this.now = now;
  }

  at(time, run) {
    const job = { time: Math.max(time, this.now), run };
    this.jobs.add(job);
    return job;
  }

  cancel(job) {
    this.jobs.delete(job);
  }

  async advance(ms) {
    const end = this.now + ms;
    for (;;) {
      await flush();
      let next;
      for (const job of this.jobs) if (job.time <= end && (!next || job.time < next.time)) next = job;
      if (!next) break;
      this.jobs.delete(next);
      this.now = next.time;
      next.run();
    }
    this.now = end;
  }
}

/** The Date that an app sees: the simulated time, in the phone's present zone. */
function phoneDate(phone) {
  const local = (date) => new Date(date.getTime() + phone.zoneHours * HOUR);
  return class extends Date {
    constructor(...parts) {
      super(...(parts.length > 0 ? parts : [phone.clock.now]));
    }
    static now = () => phone.clock.now;
    getHours() {
      return local(this).getUTCHours();
    }
    getMinutes() {
      return local(this).getUTCMinutes();
    }
    toLocaleTimeString() {
      return local(this).toISOString().slice(11, 16);
    }
  };
}

module.exports = { Clock, phoneDate, flush, SECOND, MINUTE, HOUR };
