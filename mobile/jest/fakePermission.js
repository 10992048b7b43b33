const { useCallback, useEffect, useState } = require('react');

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
    usePermission() {
      const [response, setResponse] = useState(null);
      const keep = useCallback((next) => (setResponse(next), next), []);
      const request = useCallback(() => permission.request().then(keep), [keep]);
      const get = useCallback(() => permission.get().then(keep), [keep]);
      useEffect(() => void get(), [get]);
      return [response, request, get];
    },
  };
  return permission.reset();
};
