// What an account should have been charged, worked out from the rules in
// docs/credits.md. It shares no code with the server or with core/.

export class PriceModel {
  balance = 0;
  entries = [];
  #jobs = new Map();

  #post(key, delta) {
    this.entries.push([key, delta]);
    this.balance += delta;
  }

  #has(key) {
    return this.entries.some(([posted]) => posted === key);
  }

  // Whether the key may be worked on, after charging it if that is due.
  #pay(key, price, alreadyPaid = this.#has(key)) {
    if (!alreadyPaid && this.balance >= price) {
      this.#post(key, -price);
      return true;
    }
    return alreadyPaid;
  }

  #refund(key, price) {
    if (this.#has(key) && !this.#has(`${key}:refund`)) {
      this.#post(`${key}:refund`, price);
    }
  }

  #job(id) {
    if (!this.#jobs.has(id)) {
      this.#jobs.set(id, { deleted: false, segments: [], minutes: new Set() });
    }
    return this.#jobs.get(id);
  }

  // What the account's jobs for the same video have at these indexes.
  #ofVideo({ video }, ...indexes) {
    return [...this.#jobs.values()]
      .filter(job => video && job.video === video)
      .flatMap(job => indexes.map(index => job.segments[index]));
  }

  // `outcome` is done, failed or held. False when credit is short.
  #run(id, index, outcome, isTail = false) {
    const job = this.#job(id);
    const minute = Math.floor((isTail ? index - 1 : index) / 2);
    const isSettled =
      job.minutes.has(minute) ||
      this.#ofVideo(job, 2 * minute, 2 * minute + 1).some(
        status => status === 'done' || status === 'failed',
      );
    if (!this.#pay(`${id}:${index}`, 1, isSettled)) {
      return false;
    }
    job.minutes.add(minute);
    job.segments[index] = outcome;
    job.held = outcome === 'held' && { index, minute };
    if (outcome === 'failed') {
      this.#refund(`${id}:${index}`, 1);
    }
    return true;
  }

  topUp(credits) {
    this.balance += credits;
  }

  // Each of these returns the status that the server should answer.
  submit(id, index, outcome, isFreeTail) {
    const job = this.#job(id);
    if (job.deleted) {
      return 410;
    }
    if (job.segments[index] === 'done') {
      return 200;
    }
    if (!this.#run(id, index, outcome, isFreeTail)) {
      return 402;
    }
    return outcome === 'held' ? 202 : 200;
  }

  #runPending(id, failing) {
    const job = this.#job(id);
    const isNew = index => !this.#ofVideo(job, index).includes('done');
    job.segments.every(
      (status, index) =>
        status !== 'pending' ||
        this.#run(
          id,
          index,
          index === failing && isNew(index) ? 'failed' : 'done',
        ),
    );
  }

  // Links of one length are of one video.
  link(id, seconds, failing) {
    const job = this.#job(id);
    if (job.deleted) {
      return 410;
    }
    if (job.segments.length === 0) {
      job.video = seconds;
      job.segments.push('pending');
      while (seconds - 30 * job.segments.length >= 0.5) {
        job.segments.push('pending');
      }
      this.#runPending(id, failing);
    }
    return 200;
  }

  retry(id) {
    const job = this.#job(id);
    if (job.deleted || job.segments.length === 0) {
      return job.deleted ? 410 : 404;
    }
    job.segments = job.segments.map(status =>
      status === 'failed' ? 'done' : status,
    );
    this.#runPending(id);
    return 200;
  }

  remove(id) {
    const job = this.#job(id);
    const { index, minute } = job.held || {};
    const halves = [job.segments[2 * minute], job.segments[2 * minute + 1]];
    if (job.held && !halves.includes('done')) {
      this.#refund(`${id}:${index}`, 1);
    }
    // Other jobs for the video keep the minutes of which it had text.
    const lastDone = job.segments.lastIndexOf('done');
    for (const other of this.#jobs.values()) {
      for (
        let at = 0;
        job.video && other.video === job.video && at <= lastDone;
        at++
      ) {
        other.minutes.add(Math.floor(at / 2));
      }
    }
    Object.assign(job, { deleted: true, segments: [] });
    return 204;
  }

  speak(key, characters, fails) {
    const speech = this.#job(key);
    const price = Math.ceil(characters / 500);
    if (!this.#pay(key, price)) {
      return 402;
    }
    if (fails && !speech.made) {
      this.#refund(key, price);
      return 500;
    }
    speech.made = true;
    return 200;
  }

  doneIndexes(id) {
    return this.#job(id).segments.flatMap((status, index) =>
      status === 'done' ? [index] : [],
    );
  }
}
