/**
 * Stub for every Lucide icon. Icons are decorative, and their SVG elements are most of a screen's
 * render time.
 */
export default function IconStub() {
  return null;
}
