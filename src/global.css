/* The preview starts in dev/, where Tailwind would not find its configuration. */
@config '../tailwind.config.ts';

@tailwind base;
@tailwind components;
@tailwind utilities;
