/** The chip tone of each status, by the kind of thing that has it. */
export const STATUS_TONES = {
  bill: { open: 'primary', overdue: 'danger', paid: 'success' },
  line: { active: 'success', suspended: 'warning', cancelled: 'neutral' },
  order: {
    pending: 'warning',
    done: 'success',
    refused: 'danger',
    failed: 'danger',
  },
  simSwap: { requested: 'warning', done: 'success', rejected: 'danger' },
  purchase: {
    pending: 'warning',
    active: 'success',
    failed: 'danger',
    expired: 'neutral',
  },
  ticket: {
    open: 'primary',
    in_progress: 'warning',
    visit_scheduled: 'warning',
    resolved: 'success',
    cancelled: 'neutral',
  },
  visit: {
    scheduled: 'primary',
    done: 'success',
    missed: 'danger',
    cancelled: 'neutral',
  },
};
