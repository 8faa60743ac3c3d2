/** Access tokens by role. Only development and test databases hold them. */
export const TEST_TOKENS = {
  editor: 'dev-editor-token',
  'fare-system': 'dev-fare-system-token',
  dispatcher: 'dev-dispatcher-token',
} as const;
