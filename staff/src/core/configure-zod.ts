import { z } from 'zod';

// The content security policy forbids `eval`, which zod probes when it creates an object schema.
z.config({ jitless: true });
