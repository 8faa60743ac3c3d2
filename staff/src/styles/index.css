/* The `--color-`, `--space-`, `--radius-`, `--shadow-` and `--size-` variables come from ThemeProvider. */
@import 'maplibre-gl/dist/maplibre-gl.css';
@import './base.css';
@import './controls.css';
@import './layout.css';
@import './map.css';
