import { z } from 'zod';

/** What a schema accepts at one place, gathered over all the kinds of a union. */
type Shape = {
	/** By folded name. */
	fields: Map<string, { name: string; shape: Shape }>;
	/** By folded spelling. */
	choices: Map<string, unknown>;
	types: Set<unknown>;
};

const fold = (word: string) => word.toLowerCase().replace(/[\s_-]/g, '');

const emptyShape = (): Shape => ({
	fields: new Map(),
	choices: new Map(),
	types: new Set(),
});

function gather(node: z.core.JSONSchema._JSONSchema, shape: Shape): Shape {
	if (typeof node === 'boolean') return shape;
	for (const option of node.anyOf ?? node.oneOf ?? []) gather(option, shape);
	const types = [node.type ?? []].flat();
	for (const type of types) shape.types.add(type);
	const choices = types.includes('boolean')
		? [true, false]
		: (node.enum ?? (node.const === undefined ? [] : [node.const]));
	for (const choice of choices) shape.choices.set(fold(String(choice)), choice);
	for (const [name, child] of Object.entries(node.properties ?? {})) {
		const known = shape.fields.get(fold(name))?.shape ?? emptyShape();
		shape.fields.set(fold(name), { name, shape: gather(child, known) });
	}
	return shape;
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
	typeof value === 'object' && value !== null && !Array.isArray(value);

const isText = ({ types, choices }: Shape) =>
	types.has('string') && !types.has('number') && choices.size === 0;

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
	/** A file repeats the same few names thousands of times. */
	private readonly folded = new Map<string, string>();

	constructor(schema: z.ZodType) {
		const described = z.toJSONSchema(schema, { io: 'input' });
		this.shape = gather(described, emptyShape());
	}

	tidy(value: unknown, shape = this.shape, path = ''): unknown {
		if (isObject(value) && shape.fields.size > 0)
			return this.tidyFields(value, shape, path);
		if (typeof value === 'string' && shape.choices.size > 0)
			return shape.choices.get(this.fold(value)) ?? value;
		return typeof value === 'number' && isText(shape) ? String(value) : value;
	}

	private tidyFields(given: object, shape: Shape, path: string) {
		const tidied: Record<string, unknown> = {};
		for (const [key, raw] of Object.entries(given)) {
			const field = shape.fields.get(this.fold(key));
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
		for (const { name, shape: inner } of shape.fields.values())
			if (isText(inner) && !inner.types.has('null')) tidied[name] ??= '';
		return tidied;
	}

	private fold(word: string) {
		let folded = this.folded.get(word);
		if (folded === undefined) this.folded.set(word, (folded = fold(word)));
		return folded;
	}
}
