import { z } from 'zod';

/** What a schema accepts at one place, gathered over all the kinds of a union. */
type Shape = {
	/** By name, both as it is and folded. */
	fields: Map<string, { name: string; shape: Shape }>;
	/** By spelling, both as it is and folded. */
	choices: Map<string, unknown>;
	types: Set<unknown>;
	/** The fields that hold text and cannot be null. */
	texts: Set<string>;
};

const fold = (word: string) => word.toLowerCase().replace(/[\s_-]/g, '');

const lookUp = <T>(known: Map<string, T>, word: string) =>
	known.get(word) ?? known.get(fold(word));

const emptyShape = (): Shape => ({
	fields: new Map(),
	choices: new Map(),
	types: new Set(),
	texts: new Set(),
});

const isText = ({ types, choices }: Shape) =>
	types.has('string') && !types.has('number') && choices.size === 0;

function gather(node: z.core.JSONSchema._JSONSchema, shape: Shape): Shape {
	if (typeof node === 'boolean') return shape;
	for (const option of node.anyOf ?? node.oneOf ?? []) gather(option, shape);
	const types = [node.type ?? []].flat();
	for (const type of types) shape.types.add(type);
	const choices = types.includes('boolean')
		? [true, false]
		: (node.enum ?? (node.const === undefined ? [] : [node.const]));
	for (const choice of choices)
		shape.choices.set(String(choice), choice).set(fold(String(choice)), choice);
	for (const [name, child] of Object.entries(node.properties ?? {})) {
		const known = shape.fields.get(fold(name))?.shape ?? emptyShape();
		const field = { name, shape: gather(child, known) };
		shape.fields.set(name, field).set(fold(name), field);
		if (isText(known) && !known.types.has('null')) shape.texts.add(name);
		else shape.texts.delete(name);
	}
	return shape;
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
	typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * Respells what people type into a file as the schema spells it: a field or a
 * choice in another letter case, `"true"` and `"1"` in quotes, a name or id
 * without them, and empty text left out. It never judges a value.
 */
export class Tidier {
	/** The fields that the schema does not have, as the file spells them. */
	readonly unknownFields = new Set<string>();
	/** A field that was given twice, in different spellings and with different values. */
	repeatedField: string | null = null;
	private readonly shape: Shape;

	constructor(schema: z.ZodType) {
		const described = z.toJSONSchema(schema, { io: 'input' });
		this.shape = gather(described, emptyShape());
	}

	tidy(value: unknown, shape = this.shape, path = ''): unknown {
		if (isObject(value) && shape.fields.size > 0)
			return this.tidyFields(value, shape, path);
		if (typeof value === 'string' && shape.choices.size > 0)
			return lookUp(shape.choices, value) ?? value;
		return typeof value === 'number' && isText(shape) ? String(value) : value;
	}

	private tidyFields(
		given: Record<string, unknown>,
		shape: Shape,
		path: string,
	) {
		const tidied: Record<string, unknown> = {};
		for (const key of Object.keys(given)) {
			const raw = given[key];
			const field = lookUp(shape.fields, key);
			if (!field) {
				this.unknownFields.add(path + key);
				continue;
			}
			const { name } = field;
			const value = this.tidy(
				raw,
				field.shape,
				isObject(raw) ? `${name}.` : '',
			);
			if (name in tidied && tidied[name] !== value) this.repeatedField = name;
			tidied[name] = value;
		}
		for (const name of shape.texts) tidied[name] ??= '';
		return tidied;
	}
}
