export const locks = {
  internet: {
    name: 'Internet',
    on: {
      state: 'Blocked',
      command: 'Block internet',
      done: 'Internet blocked',
    },
    off: {
      state: 'Allowed',
      command: 'Allow internet',
      done: 'Internet allowed',
    },
  },
  webFilter: {
    name: 'Web filter',
    on: {
      state: 'Active',
      command: 'Turn web filter on',
      done: 'Web filter active',
    },
    off: {
      state: 'Off',
      command: 'Turn web filter off',
      done: 'Web filter off',
    },
  },
  intranet: {
    name: 'Intranet',
    on: {
      state: 'Blocked',
      command: 'Block intranet',
      done: 'Intranet blocked',
    },
    off: {
      state: 'Allowed',
      command: 'Allow intranet',
      done: 'Intranet allowed',
    },
  },
  printer: {
    name: 'Printing',
    on: {
      state: 'Blocked',
      command: 'Block printing',
      done: 'Printing blocked',
    },
    off: {
      state: 'Allowed',
      command: 'Allow printing',
      done: 'Printing allowed',
    },
  },
  screen: {
    name: 'Screen',
    on: {
      state: 'Locked',
      command: 'Lock screens',
      done: 'Screen locked',
    },
    off: {
      state: 'Allowed',
      command: 'Unlock screens',
      done: 'Screen unlocked',
    },
  },
  input: {
    name: 'Input',
    on: {
      state: 'Locked',
      command: 'Lock input',
      done: 'Input locked',
    },
    off: {
      state: 'Allowed',
      command: 'Unlock input',
      done: 'Input unlocked',
    },
  },
  usb: {
    name: 'USB',
    on: {
      state: 'Blocked',
      command: 'Block USB',
      done: 'USB blocked',
    },
    off: {
      state: 'Allowed',
      command: 'Allow USB',
      done: 'USB allowed',
    },
  },
  mixed: 'Mixed',
  unknown: 'Unknown',
};

export const power = {
  title: 'Power',
  wake: {
    command: 'Wake',
    done: 'Woken',
    progress: 'Starting',
  },
  logoff: {
    command: 'Log off',
    done: 'Logged off',
    progress: 'Logging off',
  },
  restart: {
    command: 'Restart',
    done: 'Restarted',
    progress: 'Restarting',
  },
  shutdown: {
    command: 'Shut down',
    done: 'Shut down',
    progress: 'Shutting down',
  },
  skipped: '{{count}}\u00a0skipped: no MAC address',
  alreadyOn: '{{count}}\u00a0already on',
};

export const batches = {
  attention: {
    command: 'Attention',
    done: 'Attention is on',
  },
  exam: {
    command: 'Exam',
    done: 'Exam is set up',
  },
  releaseAll: {
    command: 'Release all',
    done: 'Locks released',
  },
  undo: {
    command: 'Undo',
    done: 'Undone',
  },
  relock: {
    command: 'Lock again',
    done: 'Locked again',
  },
  endLesson: {
    command: 'End lesson',
    done: 'Lesson ended',
  },
};
