/** A system permission. It starts undetermined, and asking gives `answer`. */
exports.fakePermission = function fakePermission() {
  const permission = {
    reset: () => Object.assign(permission, { status: 'undetermined', answer: 'granted', asked: 0 }),
    get: async () => ({
      status: permission.status,
      granted: permission.status === 'granted',
      canAskAgain: permission.status !== 'denied',
      expires: 'never',
    }),
    request() {
      permission.asked += 1;
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.get();
    },
  };
  return permission.reset();
};
