package ccitt

// transitions lists, in increasing order, the x at which a row changes colour. A row starts white,
// so an even index starts a black run. T.4 calls these "changing elements".
type transitions []int

// add records a change of colour at x. Two changes at the same x cancel out.
func (t transitions) add(x int) transitions {
	if len(t) > 0 && t[len(t)-1] == x {
		return t[:len(t)-1]
	}
	return append(t, x)
}

// get returns the transition at index, or width past the last one.
func (t transitions) get(index, width int) int {
	if index < len(t) {
		return t[index]
	}
	return width
}

// findNext returns the index of the first transition right of x that ends a run of color (0 is
// white, 1 is black). The search starts at startIndex, typically the previous result.
func (t transitions) findNext(startIndex, x, color int) int {
	index := min(startIndex, len(t))
	for index > 0 && t[index-1] > x {
		index--
	}
	for index < len(t) && t[index] <= x {
		index++
	}
	return index + (index^color)&1
}
