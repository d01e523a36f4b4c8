import type { CreatedSecret } from "@sheetwright/core/api/apiSettings";
import { useState } from "react";

interface NewSecret extends CreatedSecret {
  /** The key's label or the webhook's address. */
  name: string;
}

interface NewSecrets {
  /** Newest first. */
  secrets: NewSecret[];
  showSecret: (secret: NewSecret) => void;
  hideSecret: (id: string) => void;
}

/** Holds the secrets that the server returns only once, until the screen closes. */
export function useNewSecrets(): NewSecrets {
  const [secrets, setSecrets] = useState<NewSecret[]>([]);
  return {
    secrets,
    showSecret: (secret) => setSecrets((current) => [secret, ...current]),
    hideSecret: (id) =>
      setSecrets((current) => current.filter((secret) => secret.id !== id)),
  };
}
