/* biome-ignore-all lint/suspicious/noUnknownAtRules: Tailwind 3 defines @tailwind. */
@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid rgb(var(--accent-9));
  outline-offset: 1px;
}
