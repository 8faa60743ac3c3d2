/** Metro resolves an asset import to a numeric id. */
export default 1;
