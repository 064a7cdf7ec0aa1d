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
      this.#jobs.set(id, { deleted: false, segments: [] });
    }
    return this.#jobs.get(id);
  }

  // `outcome` is done, failed or held. False when credit is short.
  #run(id, index, outcome, isFreeTail = false) {
    const first = index - (index % 2);
    const minutePaid =
      this.#has(`${id}:${first}`) || this.#has(`${id}:${first + 1}`);
    if (!this.#pay(`${id}:${index}`, 1, minutePaid || isFreeTail)) {
      return false;
    }
    this.#job(id).segments[index] = outcome;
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
    const { segments } = this.#job(id);
    segments.every(
      (status, index) =>
        status !== 'pending' ||
        this.#run(id, index, index === failing ? 'failed' : 'done'),
    );
  }

  link(id, seconds, failing) {
    const job = this.#job(id);
    if (job.deleted) {
      return 410;
    }
    if (job.segments.length === 0) {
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
    job.segments.forEach((status, index) => {
      if (status === 'held') {
        this.#refund(`${id}:${index}`, 1);
      }
    });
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
