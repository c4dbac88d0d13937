import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { isClientError } from '../api/errors';

interface CreationRequests<Input, Resource> {
  create(
    input: Input,
    idempotencyKey: string,
  ): Promise<{ data?: Resource; error?: unknown }>;
  update(resource: Resource, input: Input): Promise<{ error?: unknown }>;
}

/**
 * Returns a function that creates one resource, however often it is retried, with the input of
 * the latest call. It resolves to undefined if a request fails.
 */
export function useIdempotentCreation<Input, Resource>({
  create,
  update,
}: CreationRequests<Input, Resource>): (
  input: Input,
) => Promise<Resource | undefined> {
  const [idempotencyKey] = useState(() => nanoid());
  const [possiblyStoredInputs] = useState(() => new Set<string>());

  return async input => {
    const creation = await create(input, idempotencyKey);
    if (!isClientError(creation.error)) {
      possiblyStoredInputs.add(JSON.stringify(input));
    }
    const resource = creation.data;
    if (resource === undefined || possiblyStoredInputs.size === 1) {
      return resource;
    }
    // If an earlier request lost only its response, resource has that request's values.
    const { error } = await update(resource, input);
    return error ? undefined : resource;
  };
}
